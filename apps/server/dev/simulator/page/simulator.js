/* eslint-env browser */

const POLL_INTERVAL_MS = 1000;
const CHANNEL_TYPE_NAMES = { messenger: "Messenger", telegram: "Telegram" };

const getElement = (id) => document.getElementById(id);
const channelSelect = getElement("channel");
const customerSelect = getElement("customer");
const messageList = getElement("messages");

async function callApi(path, body) {
  const request = body && {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  };
  const response = await fetch(`api/${path}`, request);
  if (!response.ok) {
    throw new Error(response.status === 409 ? (await response.json()).detail : response.statusText);
  }
  return response.json();
}

function getChannelPath() {
  if (!channelSelect.value) {
    throw new Error("Create a bot first, or link a Page in the app.");
  }
  return `channels/${channelSelect.value}`;
}

function getCustomerPath() {
  return `${getChannelPath()}/customers/${customerSelect.value}`;
}

/** Leaves unchanged options alone, because replacing them closes an open menu. */
function renderOptions(select, items, getLabel, selectedId = select.value) {
  const options = items.map((item) => new Option(getLabel(item), item.id, false, item.id === selectedId));
  if (options.map((option) => option.outerHTML).join("") !== select.innerHTML) {
    select.replaceChildren(...options);
  }
}

function createBubble(message) {
  const bubble = document.createElement("div");
  bubble.id = message.id;
  bubble.className = `bubble ${message.sender}`;
  if (message.mediaPath) {
    const media = document.createElement(message.kind === "image" ? "img" : "audio");
    bubble.append(Object.assign(media, { src: message.mediaPath, controls: true, alt: "Photo" }));
  }
  bubble.append(message.kind === "location" ? "Location" : (message.text ?? ""));
  return bubble;
}

function renderMessages(messages) {
  const renderedIds = [...messageList.children].map((bubble) => bubble.id);
  if (renderedIds.join() !== messages.map((message) => message.id).join()) {
    messageList.replaceChildren(...messages.map((message) => getElement(message.id) ?? createBubble(message)));
    messageList.scrollTop = messageList.scrollHeight;
  }
}

function getChannelLabel({ name, type, isLinked }) {
  return `${name} (${CHANNEL_TYPE_NAMES[type]}${isLinked ? "" : ", not linked"})`;
}

function getCustomerLabel({ name, hasBlockedShop }) {
  return hasBlockedShop ? `${name} (blocked the shop)` : name;
}

async function refreshPage({ channelId, customerId } = {}) {
  const allChannels = await callApi("channels");
  const channels = allChannels.filter(({ type, isLinked }) => isLinked || type === "telegram");
  renderOptions(channelSelect, channels, getChannelLabel, channelId);

  const channel = channels.find(({ id }) => id === channelSelect.value);
  getElement("token-field").hidden = channel?.type !== "telegram";
  getElement("token").value = channel?.token ?? "";
  renderOptions(customerSelect, channel?.customers ?? [], getCustomerLabel, customerId);
  getElement("block-shop").hidden = !customerSelect.value;
  renderMessages(customerSelect.value ? await callApi(`${getCustomerPath()}/messages`) : []);
}

async function createCustomer(name) {
  const customer = await callApi(`${getChannelPath()}/customers`, { name });
  await refreshPage({ customerId: customer.id });
}

async function sendMessage(message) {
  if (!customerSelect.value) {
    await createCustomer("Dara");
  }
  await callApi(`${getCustomerPath()}/messages`, message);
}

function readAsBase64(file) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(",")[1]);
    reader.readAsDataURL(file);
  });
}

function addAction(element, eventType, runAction) {
  element.addEventListener(eventType, async (event) => {
    event.preventDefault();
    getElement("error").textContent = "";
    try {
      await runAction(element);
      await refreshPage();
    } catch (error) {
      getElement("error").textContent = error.message;
    }
  });
}

addAction(getElement("create-bot"), "submit", async (form) => {
  const bot = await callApi("channels", { type: "telegram", name: form.elements.name.value });
  form.reset();
  await refreshPage({ channelId: bot.id });
});
addAction(getElement("create-customer"), "submit", async (form) => {
  await createCustomer(form.elements.name.value);
  form.reset();
});
addAction(getElement("send-text"), "submit", async (form) => {
  await sendMessage({ text: form.elements.text.value });
  form.reset();
});
addAction(getElement("file"), "change", async (input) => {
  const [file] = input.files;
  const kind = file.type.startsWith("image/") ? "image" : "voice";
  await sendMessage({ kind, content: await readAsBase64(file) });
  input.value = "";
});
addAction(getElement("send-file"), "click", () => getElement("file").click());
addAction(getElement("revoke-token"), "click", () => callApi(`${getChannelPath()}/token-revocation`, {}));
addAction(getElement("block-shop"), "click", () => callApi(`${getCustomerPath()}/block`, {}));
for (const button of document.querySelectorAll("[data-kind]")) {
  addAction(button, "click", () => sendMessage({ ...button.dataset }));
}
for (const select of [channelSelect, customerSelect]) {
  select.addEventListener("change", () => refreshPage());
}
getElement("token").addEventListener("focus", (event) => event.target.select());

refreshPage();
setInterval(refreshPage, POLL_INTERVAL_MS);
