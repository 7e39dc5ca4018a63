from kitcall.cli import main

main()
