jest.retryTimes(process.env.CI ? 1 : 0, { logErrorsBeforeRetry: true });
