import type {ReactElement} from 'react';

import {InputBox, type InputBoxProps} from './InputBox';

const MAX_SEARCH_LENGTH = 120;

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
      maxLength={MAX_SEARCH_LENGTH}
      {...inputProps}
    />
  );
}
