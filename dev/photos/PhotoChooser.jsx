import { Asset } from "expo-asset";
import { useRef } from "react";
import { createRoot } from "react-dom/client";
import { SCHEME_COLORS } from "@/constants/theme";
import { SAMPLE_PHOTOS } from "../samples/samplePhotos";
import "./PhotoChooser.css";

const TITLES = { camera: "Camera", library: "Photo library" };

const COLOR_VARIABLES = Object.fromEntries(
  Object.entries(SCHEME_COLORS.light).map(([token, lightColor]) => [
    `--${token}`,
    `light-dark(${lightColor}, ${SCHEME_COLORS.dark[token]})`,
  ]),
);

function SampleButton({ sample, onChoose }) {
  const { uri } = Asset.fromModule(sample.source);
  const fetchBlob = async () => (await fetch(uri)).blob();

  return (
    <button onClick={() => onChoose(fetchBlob())}>
      <img className="tile" src={uri} alt="" />
      {sample.label}
    </button>
  );
}

function PhotoChooser({ origin, onChoose }) {
  const inputRef = useRef(null);

  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="photo-chooser"
      aria-label={TITLES[origin]}
      style={COLOR_VARIABLES}
      onClose={() => onChoose(null)}
    >
      <header>
        <h2>{TITLES[origin]}</h2>
        <button onClick={() => onChoose(null)}>Cancel</button>
      </header>
      <p>This stands in for the phone’s own. Try a sample, or one of your photos.</p>
      <div className="grid">
        {SAMPLE_PHOTOS.map((sample) => (
          <SampleButton key={sample.id} sample={sample} onChoose={onChoose} />
        ))}
        <button onClick={() => inputRef.current.click()}>
          <span className="tile file" aria-hidden>
            +
          </span>
          Choose a file
        </button>
      </div>
      <input
        ref={inputRef}
        hidden
        type="file"
        accept="image/*"
        onChange={({ target }) => onChoose(target.files[0])}
      />
    </dialog>
  );
}

/** Shows the chooser over the app. Resolves with the chosen file, or with null when cancelled. */
export async function choosePhotoBlob(origin) {
  const container = document.body.appendChild(document.createElement("div"));
  const root = createRoot(container);
  try {
    return await new Promise((resolve) => {
      root.render(<PhotoChooser origin={origin} onChoose={resolve} />);
    });
  } finally {
    root.unmount();
    container.remove();
  }
}
