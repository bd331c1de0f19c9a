from sniffwell.auth.models import AccessToken, DeletedEmail, SignInCode
from sniffwell.core.dependencies import Dependencies
from sniffwell.core.jobs import delete_in_batches


def delete_expired_credentials(dependencies: Dependencies) -> None:
    now = dependencies.clock.get_now()
    for model in (SignInCode, AccessToken, DeletedEmail):
        delete_in_batches(dependencies.database, model, model.expires_at <= now)
