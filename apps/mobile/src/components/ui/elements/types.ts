import type { AriaRole, ReactNode } from 'react';
import type { Role, TextProps } from 'react-native';

interface ElementProps {
  children?: ReactNode;
  className?: string;
  role?: Role & AriaRole;
  'aria-hidden'?: boolean;
  'aria-live'?: 'polite' | 'assertive';
}

type Lengths = Partial<
  Record<'width' | 'height' | 'minWidth' | 'paddingTop' | 'paddingBottom', number>
>;

export interface BoxProps extends ElementProps {
  /** Only what means the same on a phone and in CSS. */
  style?: Lengths & {
    backgroundColor?: string;
    borderColor?: string;
    boxShadow?: string;
    display?: 'flex' | 'none';
    opacity?: number;
  };
  'aria-label'?: string;
  /** A phone's screen reader reads it as one. */
  accessible?: boolean;
  testID?: string;
}

export interface TappableProps extends Omit<BoxProps, 'accessible'> {
  role: 'button' | 'link' | 'radio' | 'checkbox' | 'tab';
  onPress: () => void;
  /** Takes both taps of a double tap, as an arrow that steps through weeks must. */
  repeats?: boolean;
  disabled?: boolean;
  'aria-checked'?: boolean;
  'aria-selected'?: boolean;
}

/** A browser zooms all text alike, and lets any be selected. */
type PhoneOnly = Pick<
  TextProps,
  'adjustsFontSizeToFit' | 'allowFontScaling' | 'maxFontSizeMultiplier' | 'selectable'
>;

export interface TextRunProps extends ElementProps, PhoneOnly {
  style?: { color?: string; fontFamily?: string; fontSize?: number };
  numberOfLines?: number;
}
