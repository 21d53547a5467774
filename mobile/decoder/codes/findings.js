import { holds, overlap } from './pixels/frames.js';

/** The codes read in one picture. A doubtful read counts once a second look has given the same. */
export function createFindings() {
  const codes = [];
  const seenTexts = new Set();

  /** Returns whether any of `reads` is a code that was not known at its place. */
  function add(reads) {
    const before = codes.length;
    for (const read of reads) {
      const isTrusted = !read.isDoubtful || seenTexts.has(read.content.text);
      if (isTrusted && !isKnown(read)) codes.push(read);
    }
    for (const { content } of reads) seenTexts.add(content.text);
    return codes.length > before;
  }

  function isKnown({ content, frame }) {
    return codes.some(
      (code) => code.content.text === content.text && holds(code.frame, frame.centre),
    );
  }

  function hasCodeAt(point) {
    return codes.some(({ frame }) => holds(frame, point));
  }

  function isUnread(place) {
    return !codes.some(({ frame }) => overlap(frame, place.frame));
  }

  return { codes, add, hasCodeAt, isUnread };
}
