import { format } from 'node:util';

let consoleMessages: string[] = [];

beforeEach(() => {
  consoleMessages = [];
  for (const level of ['error', 'warn'] as const) {
    jest.spyOn(console, level).mockImplementation((...values: unknown[]) => {
      consoleMessages.push(format(...values));
    });
  }
});

// React and React Navigation report misuse on the console, so any warning fails the test.
afterEach(() => expect(consoleMessages).toEqual([]));
