import axios from "axios";
import { SERVER_URL } from "@/lib/api/serverUrl";

/** Calls what the fake backend serves under /dev. */
export const devServer = axios.create({ baseURL: `${SERVER_URL}/dev` });
