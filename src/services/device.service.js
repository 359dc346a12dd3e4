let installedDevice;

/** Stores the adapters that an entry point hands in. src/device/index.js documents them. */
export const installDevice = device => {
    installedDevice = device;
};

export const getDevice = () => installedDevice;
