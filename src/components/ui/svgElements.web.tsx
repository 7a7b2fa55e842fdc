import type { ComponentProps, ReactNode } from 'react';

// In a browser, Metro gives these to the icons in place of react-native-svg, which is slow to start and to draw.

export function Svg({ testID, ...rest }: ComponentProps<'svg'> & { testID?: string }): ReactNode {
  return <svg data-testid={testID} {...rest} />;
}

export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
