// Plain elements: react-native-web's View, Text and Pressable each carry measuring and gesture
// hooks, which would make up most of the time of a tap.
import type { ReactElement } from 'react';
import { browserTaps } from './browserTaps';
import type { BoxProps, TappableProps, TextRunProps } from './types';
import './elements.css';

export function Box({
  className = '',
  accessible: _accessible,
  testID,
  ...rest
}: BoxProps): ReactElement {
  return <div {...rest} className={`box ${className}`} data-testid={testID} />;
}

export function Tappable({
  className = '',
  onPress,
  repeats,
  testID,
  ...rest
}: TappableProps): ReactElement {
  return (
    <button
      {...rest}
      {...browserTaps(rest.disabled ? undefined : onPress, repeats)}
      type="button"
      className={`box tappable ${className}`}
      data-testid={testID}
      onClick={() => onPress()}
    />
  );
}

export function TextRun(props: TextRunProps): ReactElement {
  const { className = '', numberOfLines, role, style, children } = props;
  const Tag = role === 'heading' ? 'h1' : 'span';
  const clamp = numberOfLines && (numberOfLines === 1 ? 'one-line' : 'few-lines');
  return (
    <Tag
      dir="auto"
      role={role}
      aria-hidden={props['aria-hidden']}
      aria-live={props['aria-live']}
      className={`text-run ${clamp ?? ''} ${className}`}
      style={clamp === 'few-lines' ? { ...style, WebkitLineClamp: numberOfLines } : style}
    >
      {children}
    </Tag>
  );
}
