// Vitest's test files share a worker, so whatever one has replaced is put back before the next.
import { afterAll, vi } from 'vitest';

afterAll(() => void vi.useRealTimers().restoreAllMocks().unstubAllEnvs().unstubAllGlobals());
