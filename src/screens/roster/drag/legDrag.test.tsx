import { createLegDrag } from './legDrag';

jest.mock('@/services/device/haptics');
jest.useFakeTimers();

/** Lifts leg 1 from the card of its runner. */
function startTestDrag() {
  const onDrop = jest.fn();
  const onTap = jest.fn();
  const drag = createLegDrag(onDrop, onTap);
  drag.enterCard('runner-1');
  drag.startDrag({ id: 'leg-1', number: 1, runnerId: 'runner-1' });
  return { drag, onDrop, onTap };
}

test('a drop goes to the card entered last, even if the leave event of the one before comes later', () => {
  const { drag, onDrop } = startTestDrag();
  drag.enterCard('runner-2');
  drag.leaveCard('runner-1');
  drag.endDrag();
  expect(onDrop.mock.calls).toEqual([['leg-1', 'runner-2']]);
});

test('the part of a card outside the viewport rejects the drop', () => {
  const { drag, onDrop } = startTestDrag();
  drag.enterCard('runner-2');
  drag.setIsInViewport(false);
  drag.endDrag();
  expect(onDrop).not.toHaveBeenCalled();
});

test('a drag that never leaves its card is one tap', () => {
  const { drag, onTap } = startTestDrag();
  drag.endDrag();
  drag.handlePress('leg-1');
  expect(onTap.mock.calls).toEqual([['leg-1']]);
});

test('a drag that returns to its card does nothing', () => {
  const { drag, onDrop, onTap } = startTestDrag();
  drag.leaveCard('runner-1');
  drag.enterCard('runner-1');
  drag.endDrag();
  expect([onDrop.mock.calls, onTap.mock.calls]).toEqual([[], []]);
});
