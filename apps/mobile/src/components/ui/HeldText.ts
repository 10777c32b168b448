import type { TextInputProps } from 'react-native';

/** An editor's text, kept outside React so that a keystroke redraws only what it changes. */
export class HeldText {
  private text: string;
  private readonly listeners = new Set<() => void>();

  constructor(text: string) {
    this.text = text;
  }

  readonly get = (): string => this.text;

  set(text: string): void {
    this.text = text;
    this.listeners.forEach((listener) => listener());
  }

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

/** `onChangeText` must put the new text in `held`. */
export type HeldTextInputProps = Omit<
  TextInputProps,
  'value' | 'defaultValue' | 'onKeyPress' | 'onSelectionChange'
> & {
  held: HeldText;
};
