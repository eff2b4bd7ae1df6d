import { useSelector } from "react-redux";

import { selectUser } from "../redux/sessionSlice";

export const useUser = () => useSelector(selectUser);
