import {
  type ComponentRef,
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {Platform, TextInput, type TextInputProps} from 'react-native';

import {spacing} from '../theme/metrics';
import {fonts, MAX_FONT_SCALE} from '../theme/typography';
import {createStylesHook, useTheme} from '../theme/useTheme';
import {useFieldBoxStyles} from './Field';
import {Icon, type IconName} from './Icon';
import {Row} from './Stack';

// Android opens no keyboard for a field that is focused before its sheet's window is.
const ANDROID_AUTO_FOCUS_DELAY_MS = 200;

type InputHandle = ComponentRef<typeof TextInput>;

export interface InputBoxProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  ref?: Ref<InputHandle>;
  icon?: IconName;
  /** A button beside the box, such as the barcode scanner's. */
  accessory?: ReactNode;
  isInvalid?: boolean;
  onBlur?: () => void;
}

export function InputBox({
  ref,
  autoFocus,
  icon,
  accessory,
  isInvalid,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const boxStyles = useFieldBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<InputHandle>(null);
  const isFocusDelayed = autoFocus && Platform.OS === 'android';

  useImperativeHandle<InputHandle | null, InputHandle | null>(ref, () => inputRef.current, []);

  useEffect(() => {
    if (isFocusDelayed) {
      const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_AUTO_FOCUS_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isFocusDelayed]);

  return (
    <Row>
      <Row
        isFlexible
        style={[boxStyles.box, isFocused && boxStyles.focused, isInvalid && boxStyles.invalid]}>
        {icon && <Icon name={icon} color="textMuted" />}
        <TextInput
          ref={inputRef}
          autoFocus={autoFocus && !isFocusDelayed}
          // Gives iOS's number pads, which have no return key, a Done button.
          enterKeyHint={inputProps.multiline ? undefined : 'done'}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
      </Row>
      {accessory}
    </Row>
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.medium,
    fontSize: 16,
    color: colors.text,
  },
  multiline: {minHeight: 96, textAlignVertical: 'top'},
}));
