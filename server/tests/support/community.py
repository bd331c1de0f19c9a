from tests.support.responses import get_body


def build_post_fields(**overrides):
    return {"board": "daily", "title": "Morning walk", "body": "We saw a heron.", **overrides}


def create_post(member, **overrides):
    return get_body(member.post("/posts", json=build_post_fields(**overrides)))


def get_post(caller, post):
    return get_body(caller.get(f"/posts/{post['id']}"))


def list_post_titles(caller, **parameters):
    return [post["title"] for post in get_body(caller.get("/posts", params=parameters))["items"]]


def like_post(member, post):
    return get_body(member.put(f"/posts/{post['id']}/like"))


def send_comment(member, post, body="Lovely!", **options):
    return member.post(f"/posts/{post['id']}/comments", json={"body": body}, **options)


def create_comment(member, post, body="Lovely!"):
    return get_body(send_comment(member, post, body))


def list_comments(caller, post):
    return get_body(caller.get(f"/posts/{post['id']}/comments"))["items"]
