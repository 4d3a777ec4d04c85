/**
 * What an entry hands to `start`: everything that differs between a phone, a
 * browser and a test. A null member is a capability that the platform lacks.
 *
 * @typedef {object} Platform
 * @property {string} serverUrl the API's origin
 * @property {"phone"|"browser"} deviceKind
 * @property {string} appVersion
 * @property {() => string[]} getDeviceLanguages most preferred first
 * @property {() => number} getDeviceTime epoch milliseconds, possibly wrong
 * @property {() => string} createId a random UUID
 * @property {typeof fetch} fetch
 * @property {(url: string, token: string) => WebSocket} openSocket
 * @property {{subscribe: (listener: (isConnected: boolean) => void) => void}} connectivity
 * @property {AppState} appState
 * @property {KeyValueStore} preferences small values, readable before sign-in
 * @property {KeyValueStore} keychain the session's tokens
 * @property {KeyValueStore|null} documentKeychain keys that outlive a session
 * @property {Cipher} cipher
 * @property {() => Promise<SqliteHandle>} openDatabase
 * @property {Files} files
 * @property {FileExchange} fileExchange
 * @property {(cutoffTime: number) => Promise<void>} [purgeTemporaryFiles] deletes those written before a device time
 * @property {Location} location
 * @property {object|null} backgroundLocation see phone/backgroundLocation.js
 * @property {{getPercent: () => Promise<number|null>, isSaverOn: () => Promise<boolean>}} battery
 * @property {Notifier} notifier
 * @property {PushGateway|null} pushGateway
 * @property {((task: () => Promise<void>) => void)|null} definePeriodicTask
 * @property {() => void} playChime draws a Console user's attention
 * @property {Links} links
 * @property {() => Promise<{getRoleRoutes: Function}>} loadRoutes loads every scene
 * @property {import("react").ComponentType} MapView see containers/Map
 * @property {import("react").ComponentType<DateInputProps>} DateInput
 * @property {(language: string) => void} [setDocumentLanguage] tells a browser's screen reader
 * @property {() => () => void} [preventUnload] a browser asks before closing the tab, until the returned function is called
 *
 * @typedef {object} AppState
 * @property {() => boolean} isActive whether the app may hold a socket and show prompts
 * @property {() => boolean} isVisible whether the user can see it; false in a hidden tab
 * @property {(listener: (isActive: boolean) => void) => void} subscribe
 *
 * @typedef {object} KeyValueStore A read that throws does not mean "absent".
 * @property {(key: string) => Promise<string|null>} read
 * @property {(key: string, value: string) => Promise<void>} write
 * @property {(key: string) => Promise<void>} remove
 *
 * @typedef {object} Cipher AES-256-GCM; encrypted bytes are the nonce, ciphertext and tag.
 * @property {() => Promise<string>} generateKey in hexadecimal
 * @property {(key: string, bytes: Uint8Array) => Promise<Uint8Array>} encrypt
 * @property {(key: string, bytes: Uint8Array) => Promise<Uint8Array>} decrypt
 *
 * @typedef {Pick<import("expo-sqlite").SQLiteDatabase, "execAsync"|"runAsync"|"getAllAsync">} SqliteHandle
 *
 * @typedef {object} Files Durable private files, addressed by a name with no directory.
 * @property {(name: string, bytes: Uint8Array) => Promise<void>} write
 * @property {(name: string) => Promise<Uint8Array|null>} read null when absent
 * @property {(name: string) => Promise<void>} remove
 * @property {() => Promise<string[]>} listNames
 * @property {(uri: string) => Promise<Uint8Array>} readTemporary a camera, picker or manipulator result
 * @property {(uri: string) => Promise<void>} removeTemporary
 *
 * @typedef {object} FileExchange Files that the user brings or takes away.
 * @property {() => Promise<{name: string, bytes: Uint8Array}|null>} pickFile null when cancelled
 * @property {(file: {name: string, mimeType: string, bytes: Uint8Array}) => Promise<void>} saveFile
 *
 * @typedef {{status: "granted"|"denied"|"undetermined", canAskAgain: boolean}} Permission
 * @typedef {{lat: number, lng: number, accuracyM: number|null, deviceTime: number}} Reading
 *
 * @typedef {object} Location
 * @property {() => Promise<Permission & {isPrecise: boolean, isEnabled: boolean}>} getPermission
 * @property {() => Promise<void>} requestPermission
 * @property {() => Promise<Reading|null>} getLastReading
 * @property {() => Promise<Reading>} getCurrentReading may reject or never settle
 *
 * @typedef {object} Notifier Local notifications.
 * @property {(channels: {id: string, name: string, isUrgent: boolean}[]) => Promise<void>} setChannels
 * @property {() => Promise<Permission>} getPermission
 * @property {() => Promise<void>} requestPermission
 * @property {(notification: LocalNotification) => Promise<void>} show replaces one with the same id
 * @property {(id: string) => Promise<void>} dismiss
 * @property {() => Promise<void>} dismissAll
 * @property {(listener: (path: string) => void) => void} onOpen includes the tap that launched the app
 *
 * @typedef {object} LocalNotification
 * @property {string} id
 * @property {"alerts"|"assistance"|"tracking"} channel
 * @property {string} title
 * @property {string} body
 * @property {string} path the screen that a tap opens, such as "alerts/<id>"
 * @property {boolean} [isOngoing] listed with no sound or banner; on Android, only `dismiss` removes it
 *
 * @typedef {object} PushGateway
 * @property {() => Promise<string|null>} register null when refused
 * @property {(listener: (message: {alertId: string, country: string, severity: number}) => void) => void} onMessage
 *
 * @typedef {object} Links
 * @property {(url: string) => Promise<void>} openUrl rejects when nothing can open it
 * @property {(point: {lat: number, lng: number}) => string} getMapUrl
 * @property {(point: {lat: number, lng: number}) => string} getDirectionsUrl
 * @property {(text: string) => Promise<void>} composeSms opens the composer; sends nothing
 * @property {((page: "app"|"location"|"batterySaver") => Promise<void>)|null} openSettings
 *
 * @typedef {object} DateInputProps Dates are `YYYY-MM-DD`.
 * @property {string} label
 * @property {string|null} value
 * @property {(value: string|null) => void} onChange
 * @property {string|null} [initialDate] where an empty picker opens
 * @property {boolean} [isInvalid]
 */
