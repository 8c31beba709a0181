import type * as Phone from './text-size';

const BROWSER_FONT_SIZE = 16;

export const followingTextSize: typeof Phone.followingTextSize = (style, mostTimes) => {
  const inRem = (size: number | undefined): number | undefined => {
    if (size === undefined) return undefined;
    const rem = `${size / BROWSER_FONT_SIZE}rem`;
    // The web takes any CSS length here, though React Native's types say numbers.
    return (mostTimes ? `min(${rem}, ${size * mostTimes}px)` : rem) as unknown as number;
  };
  return { ...style, fontSize: inRem(style.fontSize), lineHeight: inRem(style.lineHeight) };
};
