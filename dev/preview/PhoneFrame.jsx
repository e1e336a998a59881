import { useFonts } from "expo-font";
import groupBy from "lodash/groupBy";
import { useRef } from "react";
import { FONT_ASSETS } from "@/constants/fonts";
import "./PhoneFrame.css";
import { SWITCH_DEFINITIONS, useSwitches } from "./switches";

function writeUrlParameter(name, value) {
  const url = new URL(window.location.href);
  if (value === false) {
    url.searchParams.delete(name);
  } else {
    url.searchParams.set(name, value);
  }
  window.history.replaceState(null, "", url);
}

function SwitchControl({ definition: { name, label, options }, onChange }) {
  const value = useSwitches((switches) => switches[name]);

  return (
    <label>
      {label}
      {options ? (
        <select value={value} onChange={({ target }) => onChange(name, target.value)}>
          {options.map((option) => (
            <option key={option}>{option}</option>
          ))}
        </select>
      ) : (
        <input
          type="checkbox"
          checked={value}
          onChange={({ target }) => onChange(name, target.checked)}
        />
      )}
    </label>
  );
}

const APP_URL = window.location.href;

export function PhoneFrame() {
  const frameRef = useRef(null);
  useFonts(FONT_ASSETS);

  function changeSwitch(name, value) {
    useSwitches.setState({ [name]: value });
    writeUrlParameter(name, value);
    frameRef.current.contentWindow.lodestonePreview.setSwitches({ [name]: value });
  }

  async function resetApp() {
    await frameRef.current.contentWindow.lodestonePreview.resetStorage();
    window.location.assign("/");
  }

  return (
    <main className="preview">
      <iframe ref={frameRef} title="Lodestone" src={APP_URL} />
      <aside>
        <h1>Lodestone</h1>
        <p>The phone app, with stand-ins for the camera, the cloud and the store.</p>
        {Object.entries(groupBy(SWITCH_DEFINITIONS, "group")).map(([group, definitions]) => (
          <fieldset key={group}>
            <legend>{group}</legend>
            {definitions.map((definition) => (
              <SwitchControl
                key={definition.name}
                definition={definition}
                onChange={changeSwitch}
              />
            ))}
          </fieldset>
        ))}
        <button onClick={resetApp}>Reset to a fresh install</button>
      </aside>
    </main>
  );
}
