from sniffwell.core.schemas import ResponseModel


class QueueCounts(ResponseModel):
    reports: int
    catalogue_requests: int
    inquiries: int
