import type {
  AudioFileName,
  RealtimeAudioContext,
  WebAudioBuffer,
  WebAudioGain,
  WebAudioNode,
  WebAudioSource,
} from '../../src/adapters/audio/web-audio';

const ignoreCall = (): void => undefined;

/**
 * Tracks which files are held in memory and whether the context runs. It renders nothing: gains
 * are measured on real Web Audio in e2e/sounds-rendering.spec.ts.
 */
export class FakeAudioContext implements RealtimeAudioContext {
  readonly currentTime = 0;
  readonly destination = createNode();
  isRunning = false;
  private readonly sources: WebAudioSource[] = [];
  private readonly fileNames = new Map<WebAudioBuffer | null, AudioFileName>();

  decodeFile(name: AudioFileName): Promise<WebAudioBuffer> {
    const buffer = { duration: 1 };
    this.fileNames.set(buffer, name);
    return Promise.resolve(buffer);
  }

  listHeldFiles(): AudioFileName[] {
    return this.sources.flatMap((source) => this.fileNames.get(source.buffer) ?? []);
  }

  createBufferSource(): WebAudioSource {
    const source = {
      ...createNode(),
      buffer: null,
      loop: false,
      start: ignoreCall,
      stop: ignoreCall,
    };
    this.sources.push(source);
    return source;
  }

  createGain(): WebAudioGain {
    return {
      ...createNode(),
      gain: {
        value: 1,
        setValueAtTime: ignoreCall,
        linearRampToValueAtTime: ignoreCall,
        exponentialRampToValueAtTime: ignoreCall,
        cancelAndHoldAtTime: ignoreCall,
      },
    };
  }

  resume(): Promise<void> {
    this.isRunning = true;
    return Promise.resolve();
  }

  suspend(): Promise<void> {
    this.isRunning = false;
    return Promise.resolve();
  }
}

function createNode(): WebAudioNode {
  return { connect: ignoreCall, disconnect: ignoreCall };
}
