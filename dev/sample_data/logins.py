from dataclasses import dataclass


@dataclass(frozen=True)
class TestLogin:
    email: str
    label: str
    nickname: str


NEW_MEMBER = TestLogin("new@example.com", "New member", "Newcomer")
ESTABLISHED_MEMBER = TestLogin("member@example.com", "Established member", "Mochi & me")
BARRED_MEMBER = TestLogin("barred@example.com", "Barred from trials", "Biscuit fan")
MODERATOR = TestLogin("moderator@example.com", "Moderator", "Robin")

TEST_LOGINS = [NEW_MEMBER, ESTABLISHED_MEMBER, BARRED_MEMBER, MODERATOR]
