from http import HTTPStatus

from fastapi import APIRouter

from sniffwell.auth.dependencies import ActiveUser, CurrentUser
from sniffwell.core.dependencies import AppClock, RequestSession
from sniffwell.core.schemas import Id
from sniffwell.core.species import Species
from sniffwell.idempotency.dependencies import ResponseRecorder
from sniffwell.pets import breeds, service
from sniffwell.pets.schemas import BreedList, PetDetail, PetFields, PetList

router = APIRouter(tags=["pets"])


@router.get("/breeds")
def list_breeds(session: RequestSession, species: Species | None = None) -> BreedList:
    return BreedList(items=breeds.list_breeds(session, species))


@router.get("/pets")
def list_pets(user: CurrentUser, session: RequestSession, clock: AppClock) -> PetList:
    pets = service.list_pets(session, user.id)
    return PetList(items=[service.build_pet_detail(clock, pet) for pet in pets])


@router.post("/pets", status_code=HTTPStatus.CREATED)
def create_pet(
    body: PetFields,
    user: ActiveUser,
    session: RequestSession,
    clock: AppClock,
    record_response: ResponseRecorder,
) -> PetDetail:
    pet = service.create_pet(session, clock, user.id, body)
    response = service.build_pet_detail(clock, pet)
    record_response(response)
    session.commit()
    return response


@router.put("/pets/{id}")
def update_pet(
    id: Id, body: PetFields, user: ActiveUser, session: RequestSession, clock: AppClock
) -> PetDetail:
    pet = service.update_pet(session, clock, user.id, id, body)
    session.commit()
    return service.build_pet_detail(clock, pet)


@router.delete("/pets/{id}", status_code=HTTPStatus.NO_CONTENT)
def delete_pet(id: Id, user: CurrentUser, session: RequestSession) -> None:
    service.delete_pet(session, user.id, id)
    session.commit()
