import type { ReactNode } from 'react';
import { Text, View, type TextStyle, type ViewStyle } from 'react-native';
import { Renderer } from 'react-native-marked';
import { isWebLink, openLink } from '@/platform/open-link';
import { Text as ThemedText } from '@/ui/text';
import { MarkdownList, MarkdownTable } from './markdown-blocks';

/**
 * Loads nothing from the network, since a remote image would reveal the reader to its host, and
 * opens only web links. The base class already draws HTML as text.
 */
export class TextOnlyRenderer extends Renderer {
  override image(_url: string, altText?: string): ReactNode {
    return (
      <ThemedText key={this.getKey()} tone="muted">
        {altText}
      </ThemedText>
    );
  }

  override linkImage(_href: string, imageUrl: string, altText?: string): ReactNode {
    return this.image(imageUrl, altText);
  }

  override link(children: string | ReactNode[], href: string, style?: TextStyle): ReactNode {
    if (!isWebLink(href)) return this.text(children);
    return (
      <Text key={this.getKey()} role="link" style={style} onPress={() => openLink(href)}>
        {children}
      </Text>
    );
  }

  // The title of the screen is the one heading of level 1.
  override heading(children: string | ReactNode[], style?: TextStyle, depth = 2): ReactNode {
    return (
      <ThemedText key={this.getKey()} headingLevel={depth <= 2 ? 2 : 3} style={style} selectable>
        {children}
      </ThemedText>
    );
  }

  override code(
    text: string,
    _language?: string,
    style?: ViewStyle,
    textStyle?: TextStyle,
  ): ReactNode {
    return (
      <View key={this.getKey()} style={style}>
        {this.text(text, textStyle)}
      </View>
    );
  }

  override list(
    isOrdered: boolean,
    items: ReactNode[],
    _listStyle?: ViewStyle,
    markerStyle?: TextStyle,
    firstNumber = 1,
  ): ReactNode {
    return (
      <MarkdownList
        key={this.getKey()}
        items={items}
        firstNumber={isOrdered ? firstNumber : undefined}
        markerStyle={markerStyle}
      />
    );
  }

  // The base class sizes columns by the window, which is wider than a detail pane.
  override table(header: ReactNode[][], rows: ReactNode[][][]): ReactNode {
    return <MarkdownTable key={this.getKey()} header={header} rows={rows} />;
  }
}
