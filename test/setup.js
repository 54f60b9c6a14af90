// React Native's own fetch classes, as on a device.
import { Headers, Request, Response } from 'whatwg-fetch';

Object.assign(globalThis, { Headers, Request, Response });

beforeEach(() => jest.useFakeTimers());
