const MAX_DEVICE_NAME_LENGTH = 100;

export function formatDeviceName(device: {
  modelName: string | null;
  osName: string | null;
}): string | undefined {
  const name = [device.modelName, device.osName].filter(Boolean).join(', ');
  return name.slice(0, MAX_DEVICE_NAME_LENGTH) || undefined;
}
