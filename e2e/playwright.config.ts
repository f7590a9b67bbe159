import { createConfig } from "./support/createConfig";

export default createConfig("output/preview", 8191);
