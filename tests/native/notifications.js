// Stands in for expo-notifications' native modules, and records what the library's JavaScript hands them.
export const alerts = {};

export function resetAlerts() {
  Object.assign(alerts, {
    pending: new Map(),
    status: "undetermined",
    answer: "granted",
    broken: false,
    calls: [],
  });
}
resetAlerts();

export const scheduler = {
  async scheduleNotificationAsync(identifier, content, trigger) {
    if (alerts.broken) throw new Error("The alarm could not be set");
    alerts.pending.set(identifier, { identifier, content, trigger });
    return identifier;
  },
  cancelScheduledNotificationAsync: async (identifier) => void alerts.pending.delete(identifier),
  getAllScheduledNotificationsAsync: async () => [...alerts.pending.values()],
};

// As on Android 13 and later, "never asked" reads as denied, with `canAskAgain`.
const getPermissionsAsync = async () => ({
  status: alerts.status === "granted" ? "granted" : "denied",
  granted: alerts.status === "granted",
  canAskAgain: alerts.status !== "denied",
});

export const permissions = {
  getPermissionsAsync,
  requestPermissionsAsync() {
    alerts.calls.push("ask");
    alerts.status = alerts.answer;
    return getPermissionsAsync();
  },
};

export const channels = {
  setNotificationChannelAsync: async (id) => void alerts.calls.push(`channel ${id}`),
};

export const handler = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  handleNotificationAsync: jest.fn(),
};
