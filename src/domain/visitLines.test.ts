import cases from '../../rule-cases.json';
import {validateVisitLine} from './visitLines';

test.each(cases.visitLines)('$name', ({line, capacity, expected}) => {
  expect(validateVisitLine(line, capacity)).toEqual(expected);
});
