import { useEffect, useState } from "react";

import { getDeviceSettings, updateDeviceSettings } from "./deviceSettings";

const INBOX_POLL_INTERVAL_MS = 1000;

const SETTING_LABELS = {
  isOffline: "Airplane mode",
  isCameraDenied: "Deny the camera",
  isLocationDenied: "Deny location",
  areMapTilesFailing: "Fail map tiles",
};

const useLastMailedCode = () => {
  const [mail, setMail] = useState();

  useEffect(() => {
    const timer = setInterval(async () => {
      const response = await fetch(process.env.EXPO_PUBLIC_INBOX_URL);
      const mails = await response.json();
      setMail(mails.findLast(({ code }) => code));
    }, INBOX_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return mail;
};

const PhoneFrame = () => {
  const mail = useLastMailedCode();
  return (
    <main className="phone-frame">
      <iframe title="Porchnote" src="/" allow="clipboard-write" />
      <aside>
        <h1>Porchnote preview</h1>
        <p>
          The phone app, with browser stand-ins. Escape is Android&apos;s back
          button.
        </p>
        {Object.entries(SETTING_LABELS).map(([name, label]) => (
          <label key={name}>
            <input
              type="checkbox"
              defaultChecked={getDeviceSettings()[name]}
              onChange={({ target }) =>
                updateDeviceSettings({ [name]: target.checked })
              }
            />{" "}
            {label}
          </label>
        ))}
        <p>
          {mail
            ? `Last code, mailed to ${mail.recipient}:`
            : "No code has been mailed yet."}
        </p>
        <output>{mail?.code}</output>
      </aside>
    </main>
  );
};

export default PhoneFrame;
