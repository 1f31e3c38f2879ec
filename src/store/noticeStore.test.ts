import { createNoticeStore, listVisibleNotices } from './noticeStore';

const action = { label: 'Undo', run() {} };

function listVisibleTexts(...notices) {
  const store = createNoticeStore();
  notices.forEach(store.getState().show);
  return listVisibleNotices(store.getState().notices).map(({ text }) => text);
}

test('a message appears above an Undo, which stays', () => {
  expect(listVisibleTexts({ text: 'Saved', action }, { text: 'No alarm', isProblem: true })).toEqual([
    'No alarm',
    'Saved',
  ]);
});

test('only the latest Undo is offered', () => {
  expect(listVisibleTexts({ text: 'First', action }, { text: 'Second', action })).toEqual(['Second']);
});

test('a message replaces the previous message', () => {
  expect(listVisibleTexts({ text: 'First' }, { text: 'Second' })).toEqual(['Second']);
});
