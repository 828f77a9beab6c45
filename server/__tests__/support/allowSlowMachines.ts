// Tests start real servers. This limit only ends a hang; no test times anything.
jest.setTimeout(300_000);
