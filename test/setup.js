// React Native's own fetch classes, as on a device.
import { Headers, Request, Response } from 'whatwg-fetch';

Object.assign(globalThis, { Headers, Request, Response });

// React captures a stack for each element that it creates. Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;

beforeEach(() => jest.useFakeTimers());
