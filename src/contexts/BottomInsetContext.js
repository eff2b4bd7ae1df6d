import { createContext } from "react";

/** The height that a screen's action bar or the home indicator covers. */
export default createContext(0);
