import { isAllowedLink } from "@portolan/rules/sheets.js";
import { Text, View } from "react-native";
import Markdown, { MarkdownIt } from "react-native-markdown-display";
import { defineStyles } from "~/theme/defineStyles";
import { FONTS } from "~/theme/metrics";

const HEADING_TYPES = [1, 2, 3, 4, 5, 6].map((level) => `heading${level}`);
const toHeadingEntries = (value) =>
  Object.fromEntries(HEADING_TYPES.map((type) => [type, value]));

// Loading an image would tell its host who reads the sheet, and from where.
const parser = MarkdownIt({ html: false }).disable("image");
parser.validateLink = isAllowedLink;

const RENDER_RULES = {
  ...toHeadingEntries((node, children, parents, styles) => (
    <View
      key={node.key}
      accessible
      role="heading"
      aria-level={3}
      style={styles.heading}
    >
      {children}
    </View>
  )),
  link: (node, children, parents, styles, onLinkPress) => (
    <Text
      key={node.key}
      role="link"
      // Lets a browser's keyboard activate the link.
      href={node.attributes.href}
      style={styles.link}
      onPress={(event) => {
        event.preventDefault();
        onLinkPress(node.attributes.href);
      }}
    >
      {children}
    </Text>
  ),
};

/** Renders Markdown with no HTML, no images, and only https and tel links. */
export function SafeMarkdown({ markdown, onLinkPress }) {
  return (
    <Markdown
      markdownit={parser}
      rules={RENDER_RULES}
      style={useStyles()}
      onLinkPress={onLinkPress}
    >
      {markdown}
    </Markdown>
  );
}

const useStyles = defineStyles(({ colors }) => {
  const inset = { backgroundColor: colors.page, borderColor: colors.hairline };
  const listMarker = { marginLeft: 2, marginRight: 10 };
  return {
    body: {
      gap: 10,
      color: colors.text,
      fontFamily: FONTS.regular,
      fontSize: 16,
      lineHeight: 24,
    },
    paragraph: { marginTop: 0, marginBottom: 0 },
    heading: { marginTop: 6 },
    ...toHeadingEntries({ fontFamily: FONTS.semiBold, fontSize: 18 }),
    // On Android, a weight on top of a custom family selects the system font.
    strong: { fontFamily: FONTS.bold, fontWeight: "normal" },
    link: { color: colors.link },
    bullet_list: { gap: 8 },
    ordered_list: { gap: 8 },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: {
      ...inset,
      marginLeft: 0,
      paddingHorizontal: 12,
      paddingVertical: 8,
    },
    code_inline: { ...inset, padding: 0 },
    code_block: inset,
    fence: inset,
    hr: { backgroundColor: colors.hairline },
    table: { borderColor: colors.hairline },
    tr: { borderColor: colors.hairline },
  };
});
