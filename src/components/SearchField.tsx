import type {ReactElement} from 'react';

import {NAME_MAX_LENGTH} from '../domain/limits';
import {InputBox, type InputBoxProps} from './InputBox';

export function SearchField({label, ...inputProps}: InputBoxProps & {label: string}): ReactElement {
  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      icon="search-outline"
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      enterKeyHint="search"
      maxLength={NAME_MAX_LENGTH}
      {...inputProps}
    />
  );
}
