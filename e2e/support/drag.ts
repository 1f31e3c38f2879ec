import { expect } from '@playwright/test';

/** react-native-sortables ignores touches until it has measured its items and given them absolute positions. */
export const waitUntilDraggable = (locator) =>
  expect(
    locator.locator('xpath=ancestor::*[position() < 8][contains(@style, "position: absolute")]'),
  ).not.toHaveCount(0);
