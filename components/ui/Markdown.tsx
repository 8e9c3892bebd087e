import { useMemo, type ReactNode } from 'react';
import { Text as NativeText, View, type TextStyle } from 'react-native';
import { Renderer, useMarkdown } from 'react-native-marked';

import { useOpenLink } from '@/hooks/useOpenLink';
import { makeStyles } from '@/utils/makeStyles';
import { useTheme } from '@/utils/themeContext';

const SAFE_LINK_PATTERN = /^(https|mailto|tel):/i;

/** The stock renderer names every link "Link" and opens any URL scheme. */
class SafeLinkRenderer extends Renderer {
  constructor(private readonly openLink: (url: string) => void) {
    super();
  }

  override link(children: string | ReactNode[], href: string, style?: TextStyle): ReactNode {
    const linkProps = SAFE_LINK_PATTERN.test(href) && { role: 'link' as const, onPress: () => this.openLink(href) };
    return (
      <NativeText key={this.getKey()} style={style} {...linkProps}>
        {children}
      </NativeText>
    );
  }
}

interface MarkdownProps {
  children: string;
}

/** Raw HTML stays text. */
export default function Markdown({ children }: MarkdownProps) {
  const { scheme } = useTheme();
  const styles = useStyles();
  const openLink = useOpenLink();
  const renderer = useMemo(() => new SafeLinkRenderer(openLink), [openLink]);
  return <View>{useMarkdown(children, { colorScheme: scheme, styles, renderer })}</View>;
}

const useStyles = makeStyles(({ colors, space, type }) => {
  const text = { ...type.paragraph, color: colors.text, fontWeight: 'normal' } as const;
  const heading = { ...text, borderBottomWidth: 0, marginTop: space.card, marginBottom: space.xs, paddingBottom: 0 };
  return {
    text,
    li: { ...text, paddingBottom: space.xs },
    em: text,
    strikethrough: text,
    strong: { ...text, fontFamily: type.heading.fontFamily },
    link: { ...text, color: colors.accentText, fontStyle: 'normal', textDecorationLine: 'underline' },
    h1: { ...heading, ...type.headline },
    h2: { ...heading, ...type.title },
    h3: { ...heading, ...type.heading },
    h4: { ...heading, ...type.heading },
    paragraph: { paddingTop: space.xs, paddingBottom: space.sm },
    blockquote: { borderLeftColor: colors.accent, borderLeftWidth: 3, opacity: 1 },
    codespan: { ...text, fontStyle: 'normal', backgroundColor: colors.hairline },
    code: { backgroundColor: colors.hairline },
    hr: { borderBottomColor: colors.border },
    table: { borderColor: colors.border },
  };
});
