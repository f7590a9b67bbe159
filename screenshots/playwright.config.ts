import { createConfig } from "../e2e/support/createConfig";

export default createConfig("dev/dist", 8192);
