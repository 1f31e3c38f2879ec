import { createLegDrag } from './legDrag';

jest.mock('@/services/device/haptics');
jest.useFakeTimers();

const LEG = { id: 'leg-1', number: 1 };

const createFakeView = (bounds) => ({ getBoundingClientRect: () => ({ x: 0, ...bounds }) });

/** The viewport spans y = 100 to 700, and the drag starts at y = 150. */
function startTestDrag() {
  const onDrop = jest.fn();
  const onTap = jest.fn();
  const drag = createLegDrag(onDrop, onTap);
  const targetBounds = { y: 300, height: 200 };
  drag.setViewport(createFakeView({ y: 100, height: 600 }));
  drag.setTarget('runner-2', createFakeView(targetBounds));
  drag.startDrag(LEG, { x: 0, y: 150 });
  return { drag, onDrop, onTap, targetBounds };
}

function dropAtY(drag, y) {
  drag.movePointer({ x: 0, y });
  drag.endDrag(true);
}

test('a target that mounts during the drag accepts the drop', () => {
  const { drag, onDrop } = startTestDrag();
  drag.setTarget('runner-3', createFakeView({ y: 510, height: 150 }));
  dropAtY(drag, 600);
  expect(onDrop).toHaveBeenCalledWith('leg-1', 'runner-3');
});

test('a target that moves during the drag accepts the drop at its new position', () => {
  const { drag, onDrop, targetBounds } = startTestDrag();
  targetBounds.y = 450;
  dropAtY(drag, 600);
  expect(onDrop).toHaveBeenCalledWith('leg-1', 'runner-2');
});

test('the part of a target outside the viewport rejects the drop', () => {
  const { drag, onDrop, targetBounds } = startTestDrag();
  targetBounds.y = 600;
  dropAtY(drag, 750);
  expect(onDrop).not.toHaveBeenCalled();
});

test('a cancelled gesture does not drop', () => {
  const { drag, onDrop } = startTestDrag();
  drag.movePointer({ x: 0, y: 400 });
  drag.endDrag(false);
  expect(onDrop).not.toHaveBeenCalled();
});

test('a drag that ends within the tap slop is a tap', () => {
  const { drag, onTap } = startTestDrag();
  dropAtY(drag, 155);
  expect(onTap).toHaveBeenCalledWith('leg-1');
});
