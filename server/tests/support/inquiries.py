from tests.support.responses import get_body

DEVICE_INFO = {"model": "Pixel 9", "os": "Android 16", "appVersion": "1.0.0"}


def send_inquiry(member, headers=None, **overrides):
    fields = {"category": "question", "body": "Do points expire?", "deviceInfo": DEVICE_INFO}
    return member.post("/inquiries", json=fields | overrides, headers=headers)


def create_inquiry(member, **overrides):
    return get_body(send_inquiry(member, **overrides))


def send_reply(moderator, inquiry, reply="They never do."):
    return moderator.post(f"/moderator/inquiries/{inquiry['id']}/reply", json={"reply": reply})


def list_own_inquiries(member):
    return get_body(member.get("/inquiries"))["items"]


def list_inquiry_queue(moderator):
    return get_body(moderator.get("/moderator/inquiries"))["items"]
