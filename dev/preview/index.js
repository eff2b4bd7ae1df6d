import { registerRootComponent } from "expo";

import createApp from "../../App";

import "../../global.css";
import previewAdapters from "./adapters";
import PhoneFrame from "./PhoneFrame";
import "./polyfills";
import "./preview.css";

const MAX_PHONE_WIDTH = 600;

// A wide window shows the controls beside an iframe, which loads this page at a phone's width.
const isPhoneSized = window.innerWidth <= MAX_PHONE_WIDTH;
registerRootComponent(isPhoneSized ? createApp(previewAdapters) : PhoneFrame);
