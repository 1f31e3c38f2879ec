// A browser cannot advertise, nor scan without a chooser, so the web syncs by internet only.
export const nativeBluetooth = null;
