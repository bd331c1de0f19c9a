from sniffwell.core.error_codes import ErrorCode
from sniffwell.core.errors import ApiError
from sniffwell.trials.eligibility import IneligibilityReason

_ERROR_CODE_BY_REASON = {
    IneligibilityReason.CLOSED: ErrorCode.APPLICATION_CLOSED,
    IneligibilityReason.STAFF: ErrorCode.FORBIDDEN,
    IneligibilityReason.SUSPENDED: ErrorCode.ACCOUNT_SUSPENDED,
    IneligibilityReason.REVIEW_REMOVED: ErrorCode.REVIEW_REMOVED,
    IneligibilityReason.BARRED: ErrorCode.TRIAL_BARRED,
    IneligibilityReason.NO_MATCHING_PET: ErrorCode.SPECIES_MISMATCH,
}


class IneligibleError(ApiError):
    def __init__(self, event_id: int, reason: IneligibilityReason) -> None:
        super().__init__(
            _ERROR_CODE_BY_REASON[reason], f"event_id={event_id} is unavailable: reason={reason}"
        )


class TrialStatusError(ApiError):
    """The operation does not apply to the current status of the event or application."""

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.TRIAL_STATUS_CONFLICT, message)
