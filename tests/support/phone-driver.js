// Drives the whole app under a phone preset, on a real SQLite file.
import { mkdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { deserialize } from "node:v8";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import {
  act,
  configure,
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { AppState, Platform } from "react-native";
import "react-native-css-interop/dist/runtime/components";
import { injectData } from "react-native-css-interop/dist/runtime/native/styles";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { toast } from "sonner-native";
import { App } from "@/app/app";
import { readClock } from "@/hooks/clock";
import { queryClient } from "@/hooks/query-client";
import { resetScreenState } from "@/hooks/screen-state";
import { openFarm } from "@/hooks/settings";
import { farm } from "@/lib/db/farm";
import { device } from "../native/device";
import { resetAlerts } from "../native/notifications";
import { defaultDatabaseDirectory, hooks } from "../native/sqlite";
import { asBreeder, DEFAULTS } from "./breeder";
import * as dataLayer from "./data-layer";
import { databaseBytes } from "./farm-file";
import { freezeDate } from "./freeze-date";

export const FARM_FILE = path.join(defaultDatabaseDirectory, "farm.db");

export const nativeStyles = deserialize(
  readFileSync(path.join(process.env.QUAIL_SCRATCH, `styles.${Platform.OS}`)),
);
injectData(nativeStyles);

configure({ asyncUtilTimeout: 20_000 });
// A read that ends after its test would otherwise leave a five-minute timer running.
queryClient.setQueryDefaults([], { gcTime: Infinity });

const appStateListeners = new Set();
AppState.currentState = "active";
AppState.addEventListener.mockImplementation((_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
});

// Reads and toasts finish in their own time, as they do on a phone, and not inside `act`.
beforeAll(() => void (globalThis.IS_REACT_ACT_ENVIRONMENT = false));

const textsIn = (node) => (typeof node === "string" ? [node] : node.children.flatMap(textsIn));
const hostOf = (node) => (node === null || typeof node.type === "string" ? node : hostOf(node.parent));
// A text that is hidden from screen readers on its own, and not with its screen, can still be seen.
const textOf = (node) =>
  within(node)
    .queryAllByText(/\S/, { includeHiddenElements: true })
    .filter((text) => !isHiddenFromAccessibility(hostOf(text.parent)))
    .map((text) => textsIn(text).join(""))
    .join(" ");
const eventually = (check) => waitFor(check, { interval: 10, onTimeout: (error) => error });
const pressRole = async (role, name) =>
  fireEvent.press(await eventually(() => screen.getByRole(role, { name })));

// A recycling list keeps its rows in any order, and places them by `top`.
function topOf(node) {
  let cell = node;
  while (cell && cell.props.style?.top === undefined) cell = cell.parent;
  return cell?.props.style.top ?? 0;
}
const allByTestId = (testID) => screen.queryAllByTestId(testID).sort((a, b) => topOf(a) - topOf(b));
const rowAt = (testID, index) =>
  eventually(() => allByTestId(testID)[index] ?? Promise.reject(new Error(`No ${testID} ${index}`)));

async function pickerOf(label) {
  const field = await eventually(() => screen.getByLabelText(label));
  if (Platform.OS === "ios") return field.props;
  fireEvent.press(field);
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

async function launch({ now, zone, locale }) {
  setTimeZone(zone);
  freezeDate(now);
  const [, group, decimal] = /^12(.)345(.)5$/.exec((12345.5).toLocaleString(locale));
  device.locale = { decimalSeparator: decimal, digitGroupingSeparator: group };
  readClock();
  openFarm();
  render(<App />);
  await eventually(() => expect(textOf(screen.root)).toMatch(/Eggs today|Try again/));
}

async function quit() {
  act(() => void toast.dismiss());
  screen.unmount();
  await farm.close();
  queryClient.clear();
  resetScreenState();
}

let running = false;

afterEach(async () => {
  Object.assign(hooks, { beforeStatement: null, afterOpen: null });
  if (running) await quit();
  running = false;
  jest.useRealTimers();
  resetAlerts();
  rmSync(defaultDatabaseDirectory, { recursive: true, force: true });
});

export async function openApp({ records, file, ...options } = {}) {
  let setting = { ...DEFAULTS, ...options };
  mkdirSync(defaultDatabaseDirectory, { recursive: true });
  if (records || file) writeFileSync(FARM_FILE, file ?? (await databaseBytes(dataLayer, records)));
  running = true;
  await launch(setting);

  return asBreeder({
    eventually,
    tab: async (name) => fireEvent.press(await eventually(() => screen.getByTestId(`tab.${name}`))),
    press: (name) => pressRole("button", name),
    choose: (name) => pressRole("radio", name),
    toggle: (name) => pressRole("switch", name),
    tap: async (testID, index = 0) => fireEvent.press(await rowAt(testID, index)),
    type: async (label, text) =>
      fireEvent.changeText(await eventually(() => screen.getByLabelText(label)), text),

    async doubleTap(name) {
      const button = await eventually(() => screen.getByRole("button", { name }));
      fireEvent.press(button);
      fireEvent.press(button);
    },

    async pick(label, text) {
      const { mode, onValueChange } = await pickerOf(label);
      act(() => void onValueChange({}, new Date(mode === "date" ? `${text}T12:00` : `2021-01-20T${text}`)));
    },

    async swipe(testID, index = 0) {
      let detector = await rowAt(testID, index);
      while (!detector.props.gesture?.config.activeOffsetXStart) detector = detector.parent;
      act(() =>
        fireGestureHandler(detector.props.gesture, [
          { translationX: -20 },
          { translationX: -40 },
          { translationX: -80 },
          { translationX: -80 },
        ]),
      );
    },

    async valueOf(label) {
      if (!/^(Date|Time)$/.test(label)) return screen.getByLabelText(label).props.value;
      const [day, time] = (await pickerOf(label)).value.toLocaleString("sv").split(" ");
      return label === "Date" ? day : time.slice(0, 5);
    },

    hasFocus: async (label) => screen.getByLabelText(label).props.autoFocus === true,
    textsOf: async (testID) => allByTestId(testID).map(textOf),
    screenText: async () => textOf(screen.root),
    errors: async () => screen.queryAllByRole("alert").map(textOf),
    chartSummaries: async () => screen.queryAllByRole("img").map((chart) => chart.props["aria-label"]),
    sheetCount: async () =>
      screen.root.findAll((node) => node.type === "View" && node.props.role === "dialog").length,

    async saveFile() {
      shareAsync.mockClear();
      await pressRole("button", "Save backup");
      await eventually(() => expect(shareAsync).toHaveBeenCalled());
      const shared = new File(shareAsync.mock.lastCall[0]);
      return { name: shared.name, text: readFileSync(shared.path, "utf8") };
    },

    async pickFile({ name, mimeType, text }) {
      const picked = path.join(process.env.QUAIL_SCRATCH, `${crypto.randomUUID()}-${name}`);
      writeFileSync(picked, text);
      getDocumentAsync.mockResolvedValue({
        canceled: false,
        assets: [{ name, mimeType, uri: pathToFileURL(picked).href }],
      });
      await pressRole("button", "Restore backup");
      return picked;
    },

    setClock: async (now) => freezeDate(now),

    async resumeAt(now) {
      act(() => appStateListeners.forEach((listener) => listener("background")));
      freezeDate(now);
      act(() => appStateListeners.forEach((listener) => listener("active")));
    },

    async restart(changes = {}) {
      await quit();
      setting = { ...setting, ...changes };
      await launch(setting);
    },
  });
}
