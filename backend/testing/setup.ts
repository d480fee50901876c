import { beforeEach, vi } from 'vitest';
import { keepClearOfMidnight } from './midnight';

beforeEach(async () => {
  if (vi.getMockedSystemTime() === null) await keepClearOfMidnight();
});
