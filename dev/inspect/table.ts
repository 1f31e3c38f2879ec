import { inspectAll } from './course';
import type { Inspector } from './inspector';

export const inspect: Inspector = async (path, options) => [await inspectAll([path], options)];
