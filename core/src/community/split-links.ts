export interface TextSegment {
  text: string;
  isLink: boolean;
}

// Final punctuation belongs to the sentence. A format character could disguise the address.
const WEB_LINK = /(\bhttps?:\/\/[^\s<>"\u200b-\u200f\u202a-\u202e\u2066-\u2069]*[\w/#=&%+~-])/i;

/** Splits plain text at its http and https links. The segments join back to `text`. */
export function splitLinks(text: string): TextSegment[] {
  return text
    .split(WEB_LINK)
    .map((segment, index) => ({ text: segment, isLink: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}
