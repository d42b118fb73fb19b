import type { Client } from 'basic-ftp';

/**
 * A server that refuses a transfer resets the data connection, often before its reply arrives.
 * basic-ftp would then close the control connection, and the reason would be lost.
 */
export function deferDataErrors(client: Client): void {
  const { prepareTransfer } = client;
  const prepareQuietTransfer: Client['prepareTransfer'] = async ftp => {
    const response = await prepareTransfer(ftp);
    // A running transfer still sees the error, through its own pipeline.
    ftp.dataSocket
      ?.removeAllListeners('close')
      .removeAllListeners('error')
      .on('error', () => {});
    // After the first transfer, basic-ftp installs the passive mode that worked.
    if (client.prepareTransfer !== prepareQuietTransfer) {
      deferDataErrors(client);
    }
    return response;
  };
  client.prepareTransfer = prepareQuietTransfer;
}
