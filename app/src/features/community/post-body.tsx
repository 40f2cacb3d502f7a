import { splitLinks } from '@philanthropy/core/community/split-links';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openLink } from '@/platform/open-link';
import { Text } from '@/ui/text';

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });

/** A member's text, as written. Nothing in it is markup, and a link always shows its own address. */
export function PostBody({ body }: { body: string }): ReactNode {
  return (
    <Text selectable>
      {splitLinks(body).map(({ text, isLink }, index) =>
        isLink ? (
          <Text
            key={index}
            role="link"
            tone="accent"
            style={styles.link}
            onPress={() => openLink(text)}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}
