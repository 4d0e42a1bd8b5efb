import { once } from 'node:events';

import { WebSocketServer } from 'ws';

import { SPEECH_SERVER_URL } from './addresses';

const END_OF_STREAM_MESSAGE = '{"eof" : 1}';
/** 16-bit mono PCM at 16 kHz. */
const AUDIO_BYTES_PER_SECOND = 32_000;

export interface SpeechServer {
  /** The reply to each recording. */
  transcript: string;
  receivedAudioSeconds: number;
  close(): Promise<void>;
}

/** Starts a stand-in for Vosk that implements its WebSocket protocol and recognizes nothing. */
export async function startSpeechServer(): Promise<SpeechServer> {
  const socketServer = new WebSocketServer({
    host: SPEECH_SERVER_URL.hostname,
    port: Number(SPEECH_SERVER_URL.port),
  });
  const speechServer: SpeechServer = {
    transcript: '',
    receivedAudioSeconds: 0,
    async close() {
      socketServer.clients.forEach((socket) => socket.terminate());
      socketServer.close();
      await once(socketServer, 'close');
    },
  };

  socketServer.on('connection', (socket) => {
    socket.on('message', (message: Buffer, isBinary) => {
      if (isBinary) {
        speechServer.receivedAudioSeconds += message.length / AUDIO_BYTES_PER_SECOND;
        socket.send(JSON.stringify({ partial: '' }));
      } else if (message.toString() === END_OF_STREAM_MESSAGE) {
        socket.send(JSON.stringify({ text: speechServer.transcript }));
        socket.close(1000);
      }
    });
  });
  await once(socketServer, 'listening');
  return speechServer;
}
