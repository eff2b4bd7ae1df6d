import { registerRootComponent } from "expo";

import createApp from "./App";
import "./global.css";
import nativeAdapters from "./src/adapters";

registerRootComponent(createApp(nativeAdapters));
