from typing import Annotated

from fastapi import APIRouter, Query

from sniffwell.auth.dependencies import OptionalUser, UnauthenticatedError
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.errors import InvalidFieldError
from sniffwell.pets.service import get_own_pet
from sniffwell.recommendations import service
from sniffwell.recommendations.schemas import RecommendationFilters, RecommendationList, Segment

router = APIRouter(tags=["recommendations"])


@router.get("/recommendations")
def list_recommendations(
    filters: Annotated[RecommendationFilters, Query()],
    user: OptionalUser,
    session: RequestSession,
    clock: AppClock,
) -> RecommendationList:
    if filters.pet_id is None:
        if filters.species is None:
            raise InvalidFieldError("species", "species is required when petId is absent")
        return service.list_top_products(session, filters.species, filters.category)
    if user is None:
        raise UnauthenticatedError
    pet = get_own_pet(session, user.id, filters.pet_id)
    segments = [filters.segment] if filters.segment else list(Segment)
    return service.list_pet_recommendations(session, clock, pet, segments, filters.category)
