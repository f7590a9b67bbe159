import { registerRootComponent } from "expo";
import { createElement } from "react";

import { App } from "./App";
import { BUNDLED_CONTENT } from "./src/content";
import { sqliteDriver } from "./src/services/sqliteDriver";

registerRootComponent(() => createElement(App, { driver: sqliteDriver, content: BUNDLED_CONTENT }));
