import {
  findProgram,
  MissingProgramError,
} from '../../dev/servers/support/programs';

export const VIEWPORTS = {
  phone: { width: 360, height: 740 },
  tablet: { width: 1024, height: 768 },
};

function findChromium(): string {
  for (const name of ['chromium', 'chromium-browser', 'google-chrome']) {
    try {
      return findProgram(name);
    } catch {
      // Distributions name it differently.
    }
  }
  throw new MissingProgramError('Chromium', 'chromium, or set CHROMIUM_PATH');
}

export const CHROMIUM_OPTIONS = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
  args: [
    '--disable-background-networking',
    // No test can reach anything but loopback, whatever link it taps.
    '--no-proxy-server',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
};
