import { getSwipeDecision } from './SwipeCard';

describe('getSwipeDecision', () => {
  it.each([
    ['a long drag to the right', 120, 0, 'keep'],
    ['a long drag to the left', -120, 0, 'discard'],
    ['a short, fast fling', -50, -900, 'discard'],
    ['a short, slow drag', -50, -100, null],
    ['a fast movement of a few pixels', -15, -2000, null],
    ['a drag that is flung back', 120, -3000, null],
  ])('decides %s', (_description, translationX, velocityX, expectedDecision) => {
    expect(getSwipeDecision(translationX, velocityX)).toBe(expectedDecision);
  });
});
