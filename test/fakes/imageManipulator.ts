/** The part of expo-image-manipulator that the app uses, on sharp. Sources are data URIs. */
import sharp from 'sharp';

export const imageManipulatorLog = { savedDimensions: [] as string[], liveObjectCount: 0 };

export const SaveFormat = { PNG: 'png' };

function trackObject<Value>(value: Value) {
  imageManipulatorLog.liveObjectCount++;
  return { ...value, release: () => void imageManipulatorLog.liveObjectCount-- };
}

function manipulate(uri: string) {
  const pipeline = sharp(Buffer.from(uri.split(',')[1], 'base64')).autoOrient();
  const context = trackObject({
    crop({ originX, originY, width, height }) {
      pipeline.extract({ left: originX, top: originY, width, height });
      return context;
    },
    resize({ width, height }) {
      pipeline.resize(width, height);
      return context;
    },
    async renderAsync() {
      const { data, info } = await pipeline.png().toBuffer({ resolveWithObject: true });
      return trackObject({
        width: info.width,
        height: info.height,
        async saveAsync() {
          imageManipulatorLog.savedDimensions.push(`${info.width}x${info.height}`);
          return { base64: data.toString('base64') };
        },
      });
    },
  });
  return context;
}

export const ImageManipulator = { manipulate };
