import { useState, type ReactNode } from 'react';
import { useMarkdown } from 'react-native-marked';
import { Column } from '@/ui/layout';
import { createStyleHook, fonts, radius, space } from '@/ui/theme';
import { TextOnlyRenderer } from './text-only-renderer';

// The library merges these over its own defaults, so weights, padding and borders are reset.
const useStyles = createStyleHook((palette) => {
  const body = {
    fontFamily: fonts.regular,
    fontSize: 17,
    lineHeight: 28,
    fontWeight: 'normal',
    color: palette.ink,
  } as const;
  const strong = { ...body, fontFamily: fonts.semibold };
  const headingSpacing = {
    marginTop: space.lg,
    marginBottom: -space.xs,
    paddingBottom: 0,
    borderBottomWidth: 0,
  };
  const heading = {
    ...body,
    ...headingSpacing,
    fontFamily: fonts.serif,
    fontSize: 25,
    lineHeight: 32,
  };
  const subheading = { ...strong, ...headingSpacing };
  return {
    text: body,
    li: { ...body, paddingBottom: space.xs },
    em: body,
    strikethrough: body,
    strong,
    link: { ...body, color: palette.accent, fontStyle: 'normal', textDecorationLine: 'underline' },
    h1: heading,
    h2: heading,
    h3: subheading,
    h4: subheading,
    h5: subheading,
    h6: subheading,
    paragraph: { paddingVertical: 0 },
    blockquote: {
      gap: space.md,
      marginVertical: space.sm,
      paddingLeft: space.xl,
      borderLeftWidth: 2,
      borderLeftColor: palette.brass,
      opacity: 1,
    },
    codespan: { ...body, fontStyle: 'normal', backgroundColor: palette.selected },
    code: { borderRadius: radius.control, backgroundColor: palette.selected },
    codeText: body,
    hr: { borderBottomColor: palette.hairline },
  };
});

export function Markdown({ text }: { text: string }): ReactNode {
  const [renderer] = useState(() => new TextOnlyRenderer());
  const elements = useMarkdown(text, { renderer, styles: useStyles() });
  return <Column>{elements}</Column>;
}
