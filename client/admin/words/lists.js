export const listWords = {
  more: 'Show more',
  noMatches: { title: 'No matches', message: 'Try fewer characters or another filter.' },
  outOfDate: (error) => `This may be out of date. ${error.message}`,
  moveUp: (name) => `Move up: ${name}`,
  moveDown: (name) => `Move down: ${name}`,
  remove: (name) => `Remove: ${name}`,
};
